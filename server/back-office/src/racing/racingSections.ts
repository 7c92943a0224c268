import { Flag, Trophy } from 'lucide-react';
import type { Schemas } from '../api/types';
import type { Section } from '../layout/section';
import { EntryCreate, EntryEdit } from './EntryForm';
import { HorseCreate, HorseEdit } from './HorseForm';
import { HorseList } from './HorseList';
import { PickCreate, PickEdit } from './PickForm';
import { RaceCardImportScreen } from './RaceCardImportScreen';
import { RaceCreate, RaceEdit } from './RaceForm';
import { RaceList } from './RaceList';
import { RaceScreen } from './RaceScreen';

export const racingSections: Section[] = [
  {
    label: 'Races',
    roles: ['editor'],
    menu: { group: 'Race day', icon: Flag, description: 'Entries, scratches, results and picks' },
    resource: {
      name: 'races',
      list: RaceList,
      show: RaceScreen,
      create: RaceCreate,
      edit: RaceEdit,
      recordRepresentation: ({ number }: Schemas['Race']) => `Race ${number}`,
    },
  },
  {
    label: 'Horses',
    roles: ['editor'],
    menu: { group: 'Content', icon: Trophy, description: 'Profiles, pictures and points' },
    resource: {
      name: 'horses',
      list: HorseList,
      create: HorseCreate,
      edit: HorseEdit,
      recordRepresentation: 'name',
    },
  },
  {
    label: 'Entries',
    roles: ['editor'],
    resource: {
      name: 'entries',
      create: EntryCreate,
      edit: EntryEdit,
      recordRepresentation: 'horseName',
    },
  },
  {
    label: 'Picks',
    roles: ['editor'],
    resource: {
      name: 'picks',
      create: PickCreate,
      edit: PickEdit,
      recordRepresentation: 'analyst',
    },
  },
  {
    label: 'Import race card',
    roles: ['editor'],
    resource: { name: 'race-cards', list: RaceCardImportScreen },
  },
];
