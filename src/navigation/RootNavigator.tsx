import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { useRuntime, WorkspaceContext } from '../hooks/useRuntime';
import { useSessionWorkspace } from '../hooks/useSessionWorkspace';
import { useTheme } from '../hooks/useTheme';
import { SignedInNavigator, SignedOutNavigator } from './StackNavigators';

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { ground: background, card, text, border } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border } };
  }, [colors, isDark]);
}

/** Shows Sign-in while nobody is signed in or the session has expired, and otherwise the user's screens. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const workspace = useSessionWorkspace(useRuntime());

  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer key={workspace?.user.id} theme={theme} documentTitle={{ enabled: false }}>
        <OverlayHost>{workspace ? <SignedInNavigator /> : <SignedOutNavigator />}</OverlayHost>
      </NavigationContainer>
    </WorkspaceContext>
  );
}
