import type { Shape } from '@/components/ui/art/shapes';

function pathOf({ d, fill, stroke = 'none', strokeWidth = 0, transform }: Shape): string {
  const placement = transform ? ` transform="${transform}"` : '';
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"${placement}/>`;
}

export function pathsMarkup(shapes: Shape[]): string {
  return `<g stroke-linecap="round" stroke-linejoin="round">${shapes.map(pathOf).join('')}</g>`;
}

/** What the Drawing component shows, as a square SVG file. */
export function svgMarkup(shapes: Shape[], viewBox: string, pixels: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${pathsMarkup(shapes)}</svg>`;
}
