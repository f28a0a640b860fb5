import { Body, Controller, HttpStatus, Ip, Post } from '@nestjs/common';

import { type AuthUser, CurrentUser, Public, SignedIn } from '../common/http/access.js';
import { Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import {
  type Credentials,
  credentialsSchema,
  type Login,
  loginSchema,
  type Registration,
  registrationSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('register')
  @Public()
  @Returns(loginSchema, HttpStatus.CREATED)
  registerUser(
    @Body({ schema: registrationSchema }) registration: Registration,
    @Ip() ipAddress: string,
  ): Promise<Login> {
    return this.authService.registerUser(registration, ipAddress);
  }

  @Post('login')
  @Public()
  @Returns(loginSchema)
  logIn(
    @Body({ schema: credentialsSchema }) credentials: Credentials,
    @Ip() ipAddress: string,
  ): Promise<Login> {
    return this.authService.logIn(credentials, ipAddress);
  }

  @Post('logout')
  @SignedIn()
  @ReturnsNoContent()
  logOut(@CurrentUser() user: AuthUser): Promise<void> {
    return this.sessionsService.endSession(user.sessionId);
  }
}
