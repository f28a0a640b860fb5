import {
  applyDecorators,
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { Public } from '../../common/http/access.js';
import { newPasswordSchema } from '../auth.schemas.js';
import { type ResetForm, resetFormSchema } from './password-reset.schemas.js';
import { PasswordResetService } from './password-reset.service.js';
import { renderExpiredPage, renderFormPage, renderSuccessPage } from './reset-pages.js';

function ReturnsHtml(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    Header('content-type', 'text/html; charset=utf-8'),
    Header('cache-control', 'no-store'),
  );
}

/** The page behind the emailed link: a plain form that needs neither the app nor JavaScript. */
@Controller('reset-password')
@Public()
@ApiExcludeController()
export class PasswordResetPageController {
  constructor(private readonly service: PasswordResetService) {}

  @Get()
  @ReturnsHtml()
  async getForm(@Query({ schema: resetFormSchema }) { token }: ResetForm): Promise<string> {
    const isTokenValid = await this.service.isTokenValid(token);
    return isTokenValid ? renderFormPage(token, { hasError: false }) : renderExpiredPage();
  }

  @Post()
  @ReturnsHtml()
  async submitForm(@Body({ schema: resetFormSchema }) form: ResetForm): Promise<string> {
    if (!(await this.service.isTokenValid(form.token))) {
      return renderExpiredPage();
    }
    if (!newPasswordSchema.safeParse(form.password).success) {
      return renderFormPage(form.token, { hasError: true });
    }
    await this.service.resetPassword(form);
    return renderSuccessPage();
  }
}
