import { Body, Controller, Get, Patch, Put } from '@nestjs/common';

import { type AuthUser, CurrentUser, SignedIn } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import {
  type Onboarding,
  onboardingSchema,
  type ProfileUpdate,
  profileUpdateSchema,
  type User,
  userSchema,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
@SignedIn()
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @Returns(userSchema)
  getProfile(@CurrentUser() user: AuthUser): Promise<User> {
    return this.usersService.getUser(user.id);
  }

  @Patch()
  @Returns(userSchema)
  updateProfile(
    @CurrentUser() user: AuthUser,
    @Body({ schema: profileUpdateSchema }) update: ProfileUpdate,
  ): Promise<User> {
    return this.usersService.updateProfile(user.id, update);
  }

  @Put('onboarding')
  @Returns(userSchema)
  completeOnboarding(
    @CurrentUser() user: AuthUser,
    @Body({ schema: onboardingSchema }) onboarding: Onboarding,
  ): Promise<User> {
    return this.usersService.completeOnboarding(user, onboarding);
  }
}
