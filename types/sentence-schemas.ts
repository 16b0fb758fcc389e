/** Parsers for the grammar's values, wherever they come from outside the running app. */
import * as v from 'valibot';

import { LEVELS } from '@/grammar/levels';
import { isWellFormed } from '@/grammar/rules/shape';
import { TAGS } from '@/grammar/tags';
import { PHRASE_TYPES, SLOT_CATEGORIES, SLOT_TYPES, type TreeNode } from '@/grammar/tree';

export const LevelSchema = v.picklist(LEVELS, 'A level is 1, 2, 3 or 4');
export const TagSchema = v.picklist(TAGS);
const TenseSchema = v.picklist(['present', 'past', 'future']);

const TreeNodeSchema: v.GenericSchema<TreeNode> = v.object({
  id: v.string(),
  type: v.picklist([...PHRASE_TYPES, ...SLOT_TYPES]),
  lexId: v.nullable(v.string()),
  children: v.array(v.lazy(() => TreeNodeSchema)),
  number: v.optional(v.picklist(['sg', 'pl'])),
  replaced: v.optional(v.array(v.lazy(() => TreeNodeSchema))),
});

export const TreeSentenceSchema = v.object({
  tree: TreeNodeSchema,
  tense: TenseSchema,
  progressive: v.optional(v.boolean(), false),
});

/** Screens rely on a tree's shape, so a stored one must have it. */
export const StoredSentenceSchema = v.object({
  ...TreeSentenceSchema.entries,
  tree: v.pipe(TreeNodeSchema, v.check(isWellFormed)),
});

export const TaggedWordSchema = v.object({
  text: v.string(),
  category: v.picklist(Object.values(SLOT_CATEGORIES)),
  scored: v.boolean(),
});
