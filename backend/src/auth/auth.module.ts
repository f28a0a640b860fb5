import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { CredentialsRepository } from './credentials.repository.js';
import { GoogleAuthService } from './google/google-auth.service.js';
import { PasswordResetPageController } from './password-reset/password-reset-page.controller.js';
import { PasswordResetController } from './password-reset/password-reset.controller.js';
import { PasswordResetRepository } from './password-reset/password-reset.repository.js';
import { PasswordResetService } from './password-reset/password-reset.service.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController, PasswordResetController, PasswordResetPageController],
  providers: [
    AuthService,
    CredentialsRepository,
    GoogleAuthService,
    PasswordResetService,
    PasswordResetRepository,
    SessionsService,
    SessionsRepository,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [PasswordResetService],
})
export class AuthModule {}
