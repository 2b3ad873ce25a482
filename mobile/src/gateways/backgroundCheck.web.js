export const defineBackgroundCheck = () => {};

export const onceOpened = (App) => App;
