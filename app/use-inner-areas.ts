import { innerAreas, type InnerAreas } from '@/app/inner-areas';

/** A phone has all of its code at hand. See the web twin. */
export function useInnerAreas(): InnerAreas | undefined {
  return innerAreas;
}
