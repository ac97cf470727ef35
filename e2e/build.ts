import { hasShared, NO_SHARED } from '../test/shared-data';
import { buildWeb } from '../tools/demo/build';

export default function build() {
  if (!hasShared) console.log(NO_SHARED);
  buildWeb();
}
