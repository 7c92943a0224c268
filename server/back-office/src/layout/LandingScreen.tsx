import { Box, Card, CardActionArea, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Title } from 'react-admin';
import { Link, Navigate } from 'react-router';
import { useVenueSettings } from '../hooks/useVenueSettings';
import { colors } from '../theme/tokens';
import { type MenuEntry, useMenuGroups } from './useMenuGroups';

/** Someone with a single screen goes straight to it. */
export function LandingScreen(): ReactElement {
  const groups = useMenuGroups();
  const venue = useVenueSettings();
  const [firstEntry, ...otherEntries] = groups.flatMap(({ entries }) => entries);
  if (firstEntry && otherEntries.length === 0) return <Navigate to={firstEntry.path} replace />;

  return (
    <Stack spacing={3}>
      <Title title={<span>{venue.name}</span>} />
      {groups.map(({ name, entries }) => (
        <section key={name}>
          <Typography variant="overline" component="h2" sx={{ mb: 1 }}>
            {name}
          </Typography>
          <Box
            sx={{
              display: 'grid',
              gap: 1.25,
              gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))',
            }}
          >
            {entries.map((entry) => (
              <SectionTile key={entry.path} entry={entry} />
            ))}
          </Box>
        </section>
      ))}
    </Stack>
  );
}

function SectionTile({ entry }: { entry: MenuEntry }): ReactElement {
  return (
    <Card>
      <CardActionArea
        component={Link}
        to={entry.path}
        sx={{ display: 'flex', justifyContent: 'flex-start', gap: 2, p: 2, height: '100%' }}
      >
        <Box
          sx={{
            display: 'flex',
            p: 1.5,
            borderRadius: '14px',
            bgcolor: colors.tint,
            color: 'primary.main',
          }}
        >
          <entry.icon size={22} />
        </Box>
        <div>
          <Typography variant="h3">{entry.label}</Typography>
          <Typography variant="body2" color="textSecondary">
            {entry.description}
          </Typography>
        </div>
      </CardActionArea>
    </Card>
  );
}
