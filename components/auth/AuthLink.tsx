import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface AuthLinkProps {
  before?: string;
  label: string;
  after?: string;
  onPress: () => void;
  className?: string;
}

/** A link in a sentence. The whole line takes the tap. */
export function AuthLink({ before, label, after, onPress, className = '' }: AuthLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} className={`min-h-12 justify-center ${className}`}>
      <Text tone="secondary" className="text-center">
        {before}
        <Text tone="brand" weight="semibold">
          {label}
        </Text>
        {after}
      </Text>
    </Touchable>
  );
}

export function SignInLink({ before }: { before: string }): ReactElement {
  return <AuthLink before={`${before} `} label="Sign in" onPress={() => router.dismissTo('/auth/sign-in')} />;
}
