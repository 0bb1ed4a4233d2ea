import { useId } from 'react';

/** An id that no other drawing on the screen has, and the paint that refers to it. */
export const useSvgId = () => {
  const id = `art${useId().replace(/\W/g, '')}`;
  return [id, `url(#${id})`];
};
