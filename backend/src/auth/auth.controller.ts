import { Body, Controller, Get, HttpStatus, Ip, Post, Put } from '@nestjs/common';

import { type AuthUser, CurrentUser, Public, SignedIn } from '../common/http/access.js';
import { Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import {
  type Credentials,
  credentialsSchema,
  type GoogleCredentials,
  googleCredentialsSchema,
  type Login,
  loginSchema,
  type PasswordChange,
  passwordChangeSchema,
  type Registration,
  registrationSchema,
  type SignInMethods,
  signInMethodsSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { GoogleAuthService } from './google/google-auth.service.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly googleAuthService: GoogleAuthService,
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

  @Post('google')
  @Public()
  @Returns(loginSchema)
  logInWithGoogle(
    @Body({ schema: googleCredentialsSchema }) credentials: GoogleCredentials,
  ): Promise<Login> {
    return this.googleAuthService.logIn(credentials.idToken);
  }

  @Get('methods')
  @SignedIn()
  @Returns(signInMethodsSchema)
  getSignInMethods(@CurrentUser() user: AuthUser): Promise<SignInMethods> {
    return this.authService.getSignInMethods(user.id);
  }

  @Put('password')
  @SignedIn()
  @ReturnsNoContent()
  changePassword(
    @CurrentUser() user: AuthUser,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
  ): Promise<void> {
    return this.authService.changePassword(user, change);
  }

  @Post('logout')
  @SignedIn()
  @ReturnsNoContent()
  logOut(@CurrentUser() user: AuthUser): Promise<void> {
    return this.sessionsService.endSession(user.sessionId);
  }
}
