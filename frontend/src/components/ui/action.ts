/** A labelled command that a component shows as a button or link. */
export type Action = { label: string; onPress: () => unknown };
