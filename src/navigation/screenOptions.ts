/** Each screen draws its own `ScreenHeader`. */
export const SCREEN_OPTIONS = { headerShown: false };
