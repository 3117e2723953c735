import { create } from 'zustand';

// Known from the first render: a sheet whose fade is called off halfway never takes the focus.
const useSetting = create<boolean>((set) => {
  const query = matchMedia('(prefers-reduced-motion: reduce)');
  query.addEventListener('change', () => set(query.matches, true));
  return query.matches;
});

export const useReducedMotion = () => useSetting();
