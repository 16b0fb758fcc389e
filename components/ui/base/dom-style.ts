/**
 * For the web twins. react-native-web's components spend most of a render on features that the app never uses, so the
 * twins are bare elements and take only their styles from it.
 */
import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

export type DomStyle = { className: string; style: CSSProperties | undefined };

/** A class in `public/index.html`, with React Native's defaults for that kind of element. */
type Base = keyof typeof known;

/** One step for each style in a list, so a list that was seen before is not compiled again. */
type Known = { next?: WeakMap<object, Known>; compiled?: DomStyle };

const known = { box: {} as Known, text: {} as Known, span: {} as Known };

const compile = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

function follow(from: Known, style: StyleProp<object>): Known {
  if (!style) return from;
  if (Array.isArray(style)) return style.reduce<Known>(follow, from);
  const next = (from.next ??= new WeakMap());
  if (!next.has(style)) next.set(style, {});
  return next.get(style)!;
}

export function domStyle(base: Base, style: StyleProp<object>): DomStyle {
  const entry = follow(known[base], style);
  if (!entry.compiled) {
    const [classes, inline] = compile([style]);
    entry.compiled = { className: `${base} ${classes}`, style: inline ?? undefined };
  }
  return entry.compiled;
}
