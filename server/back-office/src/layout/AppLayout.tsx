import { Box, Drawer, IconButton, type Theme, useMediaQuery } from '@mui/material';
import { Menu } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TitlePortal } from 'react-admin';
import { BackButton } from './BackButton';
import { DisconnectedBanner } from './DisconnectedBanner';
import { ScreenBoundary } from './ScreenBoundary';
import { SideMenu } from './SideMenu';

const MENU_WIDTH = 240;

/** On a tablet the menu is a drawer, which leaves the full width to the screen. */
export function AppLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useMediaQuery((theme: Theme) => theme.breakpoints.up('lg'), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);

  return (
    <ScreenBoundary>
      <Box sx={{ display: 'flex', minHeight: '100dvh' }}>
        <Drawer
          variant={isWide ? 'permanent' : 'temporary'}
          open={isMenuOpen}
          onClose={closeMenu}
          sx={{ width: MENU_WIDTH, flexShrink: 0, '& .MuiDrawer-paper': { width: MENU_WIDTH } }}
        >
          <SideMenu onNavigate={closeMenu} />
        </Drawer>
        <Box sx={{ flex: 1, minWidth: 0, display: 'flex', flexDirection: 'column' }}>
          <DisconnectedBanner />
          <Box
            component="header"
            sx={{ display: 'flex', alignItems: 'center', gap: 1.5, px: 3, py: 2, minHeight: 76 }}
          >
            {!isWide && (
              <IconButton
                aria-label="Open menu"
                onClick={() => setIsMenuOpen(true)}
                sx={{ width: 44, height: 44, bgcolor: 'divider', color: 'text.primary' }}
              >
                <Menu size={20} />
              </IconButton>
            )}
            <BackButton />
            <TitlePortal variant="h1" sx={{ whiteSpace: 'normal', overflowWrap: 'anywhere' }} />
          </Box>
          <Box
            component="main"
            sx={{ flex: 1, display: 'flex', flexDirection: 'column', px: 3, pb: 3 }}
          >
            <ScreenBoundary>{children}</ScreenBoundary>
          </Box>
        </Box>
      </Box>
    </ScreenBoundary>
  );
}
