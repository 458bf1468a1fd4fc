import { space } from '@alumni/palette';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PersonLine } from '@/components/profile/person-line';
import { BackHeader, Card, Column, PagedList, Screen, TextField } from '@/components/ui';
import { usePagedRoute } from '@/hooks/use-route-query';
import { useSettled } from '@/hooks/use-settled';

export default function OfferRecipient(): ReactElement {
  const [typed, setTyped] = useState('');
  const university = useSettled(typed).trim() || undefined;
  const students = usePagedRoute('searchPeople', { query: { role: 'student', university } });
  return (
    <Screen header={<BackHeader title="Choose a student" fallback="/offers" />}>
      <Column style={styles.filter}>
        <TextField label="Filter by university" value={typed} onChange={setTyped} returnKeyType="search" />
      </Column>
      <PagedList
        key={university}
        list={students}
        renderItem={(student) => (
          <Card onPress={() => router.push(`/people/${student.id}/offer`)}>
            <PersonLine person={student} />
          </Card>
        )}
        empty={{
          icon: 'people-outline',
          title: 'No students found',
          message: university ? 'Try another spelling.' : 'Students appear here as they join.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
