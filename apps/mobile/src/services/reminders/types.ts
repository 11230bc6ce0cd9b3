/** Its words show on a locked screen, so they hold no health value. */
export interface Reminder {
  at: Date;
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link: string;
}
