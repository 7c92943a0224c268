import { Box, ButtonBase, IconButton, Stack, Typography } from '@mui/material';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLogout } from 'react-admin';
import { Link, NavLink } from 'react-router';
import { ROLE_LABELS } from '../auth/roles';
import { useStaffMember } from '../auth/useStaffMember';
import { useVenueSettings } from '../hooks/useVenueSettings';
import { colors } from '../theme/tokens';
import { Brand } from './Brand';
import { useMenuGroups } from './useMenuGroups';

const linkStyle = {
  display: 'flex',
  justifyContent: 'flex-start',
  gap: 1.5,
  minHeight: 44,
  px: 1.5,
  borderRadius: '12px',
  fontSize: 15,
  fontWeight: 500,
  color: 'text.secondary',
  '&:hover': { bgcolor: colors.muted },
  '&.active': { bgcolor: colors.tint, color: 'primary.main', fontWeight: 600 },
};

// A tablet hides scrollbars. The first layer scrolls with the links, and covers the shadow at the end.
const scrollShadowStyle = {
  background: `linear-gradient(transparent, white 40%) bottom / 100% 64px no-repeat local,
    linear-gradient(transparent, rgb(15 23 42 / 14%)) bottom / 100% 24px no-repeat scroll`,
};

export function SideMenu({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const groups = useMenuGroups();
  const member = useStaffMember();
  const venue = useVenueSettings();
  const logOut = useLogout();

  return (
    <>
      <Box
        component={Link}
        to="/"
        onClick={onNavigate}
        sx={{ p: 2.25, color: 'inherit', textDecoration: 'none' }}
      >
        <Brand caption={venue.name} />
      </Box>
      <Stack
        component="nav"
        aria-label="Sections"
        spacing={1.5}
        sx={{ flex: 1, overflowY: 'auto', px: 1.5, py: 1, ...scrollShadowStyle }}
      >
        {groups.map(({ name, entries }) => (
          <div key={name}>
            <Typography variant="overline" component="p" sx={{ px: 1.5, py: 0.5 }}>
              {name}
            </Typography>
            {entries.map(({ label, path, icon: Icon }) => (
              <ButtonBase
                key={path}
                component={NavLink}
                to={path}
                onClick={onNavigate}
                focusRipple
                sx={linkStyle}
              >
                <Icon size={18} />
                {label}
              </ButtonBase>
            ))}
          </div>
        ))}
      </Stack>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', py: 1.5, pl: 3, pr: 1.5, borderTop: 1, borderColor: 'divider' }}
      >
        <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          <Typography variant="subtitle1" component="p">
            {member.displayName || member.email}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {member.staffRoles.map((role) => ROLE_LABELS[role]).join(', ')}
          </Typography>
        </Box>
        <IconButton
          aria-label="Sign out"
          onClick={() => void logOut({}, undefined, false)}
          sx={{ width: 44, height: 44 }}
        >
          <LogOut size={18} />
        </IconButton>
      </Stack>
    </>
  );
}
