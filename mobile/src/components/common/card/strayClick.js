/** A phone cancels a press when a gesture takes over, so there is nothing to swallow. */
export function swallowStrayClick() {}
