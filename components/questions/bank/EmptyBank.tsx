import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListChecks, Plus, Sparkles, Upload } from '@/components/ui/icons';

export function EmptyBank(): ReactElement {
  return (
    <EmptyState
      icon={ListChecks}
      title="No questions yet"
      message="Every audit draws its questions from this bank."
      action={{
        icon: Plus,
        label: 'Create your first question',
        onPress: () => router.push('/questions/new'),
      }}
    >
      <Button
        variant="secondary"
        icon={Sparkles}
        label="Use the starter set"
        onPress={() => router.push('/questions/starter')}
      />
      <Button
        variant="secondary"
        icon={Upload}
        label="Import questions"
        onPress={() => router.push('/questions/import')}
      />
    </EmptyState>
  );
}
