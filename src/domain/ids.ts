const chunk = (): string => Math.random().toString(36).slice(2, 10).padEnd(8, '0');

/** A record id. It needs to be unique, not secret, and Hermes has no `crypto`. */
export const newId = (): string => chunk() + chunk();

export const isId = (value: unknown): value is string => typeof value === 'string' && /^[\w-]{1,64}$/.test(value);
