import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/common';
import { useAppDispatch } from '@/hooks';
import { saveProfile } from '@/store/api/session';

import { LifestyleForm } from './LifestyleForm';

export function LifestyleScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <Screen title="About you">
      <LifestyleForm
        action="Save"
        onSave={profile => dispatch(saveProfile(profile)).then(() => navigation.goBack())}
      />
    </Screen>
  );
}
