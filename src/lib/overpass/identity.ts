import { version } from '../../../package.json';
import { OVERPASS_CONTACT } from '../build-settings';

// Android refuses a header with anything but ASCII in it, and brackets would end the comment.
const contact = OVERPASS_CONTACT.replace(/[^ -~]+/g, encodeURIComponent).replace(/[()]/g, '');

// The public server answers 406 to a generic agent.
export const IDENTITY: Record<string, string> = {
  'User-Agent': `HikingSummitJournal/${version}${contact && ` (${contact})`}`,
};
