export const planningStrings = {} as const;

export const planningErrors = {} as const;
