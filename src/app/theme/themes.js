import {createContext, useContext} from 'react';
import {appColors} from './appColors';
import {unitTokens} from './unitTokens';

/** One theme object per contrast preset. There is no light theme. */
export const themes = Object.fromEntries(Object.keys(appColors).map((preset) => [preset, {preset, colors: appColors[preset], unit: unitTokens[preset]}]));

export const ThemeContext = createContext(themes.standard);

export function useTheme() {
    return useContext(ThemeContext);
}
