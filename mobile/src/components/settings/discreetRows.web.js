export const DiscreetRows = () => null;
