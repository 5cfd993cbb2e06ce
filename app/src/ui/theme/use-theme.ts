import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
