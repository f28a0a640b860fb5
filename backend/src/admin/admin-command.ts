import type { INestApplicationContext } from '@nestjs/common';

export interface AdminCommand {
  name: string;
  /** The arguments, as shown in the usage message. */
  usage: string;
  run: (context: AdminContext, args: string[]) => Promise<void>;
}

export interface AdminContext {
  app: INestApplicationContext;
  printLine: (line: string) => void;
}
