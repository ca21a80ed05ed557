/** The fields in which `draft` differs from `opened`. */
export const changesIn = <D extends object>(draft: D, opened: D): Partial<D> =>
  Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof D])),
  ) as Partial<D>;

/**
 * What a form saves: its changes since it was `opened`, laid over what is `stored` now, so that another tab's edit
 * stays. A record that is new, or was deleted meanwhile, takes the whole draft.
 */
export const rebased = <D extends object>(draft: D, opened: D | undefined, stored: D | undefined): D =>
  opened && stored ? { ...stored, ...changesIn(draft, opened) } : draft;
