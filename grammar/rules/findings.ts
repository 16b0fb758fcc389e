import type { Edit } from '@/grammar/edits';

/** A `gap` is a word still to come and a `clash` is wrong; both turn Save off. A `tip` is merely odd. */
export type Finding = {
  kind: 'gap' | 'clash' | 'tip';
  nodeId: string;
  /** In a child's words. */
  message: string;
  /** The one edit that puts it right. */
  mend?: Edit;
};

type Place = { id: string };

export function gap({ id }: Place, message: string, mend?: Edit): Finding {
  return { kind: 'gap', nodeId: id, message, mend };
}

/** Unless told otherwise, a clash is mended by removing the node. */
export function clash({ id }: Place, message: string, mend: Edit = { type: 'remove', nodeId: id }): Finding {
  return { kind: 'clash', nodeId: id, message, mend };
}

export function tip({ id }: Place, message: string, mend?: Edit): Finding {
  return { kind: 'tip', nodeId: id, message, mend };
}
