// A page can neither ask for the device's passcode nor change what a list of tabs shows.
export const useShield = () => true;

export const Shield = () => null;
