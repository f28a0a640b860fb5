import { Controller, Delete } from '@nestjs/common';

import { type AuthUser, CurrentUser, SignedIn } from '../common/http/access.js';
import { ReturnsNoContent } from '../common/http/route-decorators.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
@SignedIn()
export class AccountDeletionController {
  constructor(private readonly service: AccountDeletionService) {}

  @Delete()
  @ReturnsNoContent()
  deleteAccount(@CurrentUser() user: AuthUser): Promise<void> {
    return this.service.deleteAccount(user.id);
  }
}
