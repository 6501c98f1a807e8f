import { declareShard } from './declare-shard.ts';

declareShard(2);
