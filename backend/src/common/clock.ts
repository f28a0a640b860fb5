/** The only source of the current time; SQL never calls now(). Tests inject a fake. */
export abstract class Clock {
  abstract now(): Date;
}

export class SystemClock extends Clock {
  now(): Date {
    return new Date();
  }
}
