import * as v from 'valibot';

import type { Round } from '@/types/challenge';
import { LevelSchema, StoredSentenceSchema, TaggedWordSchema, TagSchema } from '@/types/sentence-schemas';

export const TokensSchema = v.array(TaggedWordSchema);
export const AnswersSchema = v.array(v.object({ tokenIndex: v.number(), tag: TagSchema }));

const TagsSchema = v.array(v.nullable(TagSchema));

export const RoundSchema: v.GenericSchema<unknown, Round> = v.pipe(
  v.object({
    item: v.object({
      ...StoredSentenceSchema.entries,
      id: v.string(),
      profileId: v.string(),
      level: LevelSchema,
      tokens: TokensSchema,
    }),
    phase: v.picklist(['tagging', 'correcting', 'revealed', 'summary']),
    tags: TagsSchema,
    outcomes: v.array(v.object({ tokens: TokensSchema, tags: TagsSchema })),
  }),
  v.check(({ item, tags }) => tags.length === item.tokens.length),
  v.check(({ phase, outcomes }) => phase === 'tagging' || outcomes.length > 0),
);
