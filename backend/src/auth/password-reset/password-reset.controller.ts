import { Body, Controller, Ip, Post } from '@nestjs/common';

import { Public } from '../../common/http/access.js';
import { ReturnsNoContent } from '../../common/http/route-decorators.js';
import {
  type PasswordReset,
  passwordResetSchema,
  type ResetRequest,
  resetRequestSchema,
} from './password-reset.schemas.js';
import { PasswordResetService } from './password-reset.service.js';

@Controller('auth')
@Public()
export class PasswordResetController {
  constructor(private readonly service: PasswordResetService) {}

  @Post('reset-request')
  @ReturnsNoContent()
  requestReset(
    @Body({ schema: resetRequestSchema }) request: ResetRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.service.requestReset(request.email, ipAddress);
  }

  @Post('reset')
  @ReturnsNoContent()
  resetPassword(@Body({ schema: passwordResetSchema }) reset: PasswordReset): Promise<void> {
    return this.service.resetPassword(reset);
  }
}
