import { Controller, Get } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import { type Home, homeSchema } from './home.schemas.js';
import { HomeService } from './home.service.js';

@Controller('home')
@Roles('student', 'editor')
export class HomeController {
  constructor(private readonly homeService: HomeService) {}

  @Get()
  @Returns(homeSchema)
  getHome(@CurrentUser() user: AuthUser): Promise<Home> {
    return this.homeService.getHome(user.id);
  }
}
