import { clock } from './clock';
import { crypto } from './crypto';
import { files } from './files';
import { createRecords } from './records';
import { secret } from './secret';

/** @returns {import('../vault/types').Adapters} */
export const createAdapters = () => ({ files, records: createRecords(), secret, crypto, clock });
