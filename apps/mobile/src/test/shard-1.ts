import { describeShard } from './describe-shard.ts';

describeShard(1);
