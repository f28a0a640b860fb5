import { Controller, Delete, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { BlocksService } from './blocks.service.js';
import { type Block, blockPageSchema } from './moderation.schemas.js';

@Controller('doubts')
@Roles('student', 'mentor')
export class BlocksController {
  constructor(private readonly service: BlocksService) {}

  @Post('posts/:id/block-author')
  @ReturnsNoContent()
  blockAuthor(@CurrentUser() user: AuthUser, @IdParam() postId: string): Promise<void> {
    return this.service.blockAuthor(user, postId);
  }

  @Get('blocks')
  @Returns(blockPageSchema)
  listBlocks(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Block>> {
    return this.service.listBlocks(user.id, query);
  }

  @Delete('blocks/:id')
  @ReturnsNoContent()
  removeBlock(@CurrentUser() user: AuthUser, @IdParam() blockId: string): Promise<void> {
    return this.service.removeBlock(user.id, blockId);
  }
}
