export interface Question {
  title: string;
  message: string;
  /** Left out for a plain message, which has only the closing button. */
  confirm?: string;
  cancel?: string;
  destructive?: boolean;
}
