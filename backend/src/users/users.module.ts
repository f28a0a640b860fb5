import { Module } from '@nestjs/common';

import { CodeLookupService } from './code-lookup.service.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [CodeLookupService, UsersService, UsersRepository],
  exports: [CodeLookupService, UsersService],
})
export class UsersModule {}
