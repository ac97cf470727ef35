import { ask } from './ask';

/** A page cannot open the browser's settings, so it says where they are. */
export async function explainDenied(title: string, message: string): Promise<void> {
  await ask({ title, message: `${message} In a browser, use the site settings by the address.` });
}
