import { useTranslation } from 'react-i18next';
import { GroupForm } from '../../components/groups/GroupForm';
import type { GroupDetails } from '../../domain/inputs';
import { useAccount } from '../../hooks/useServices';
import type { StackProps } from '../../types/navigation';

export function CreateGroupScreen({ navigation }: StackProps<'CreateGroup'>) {
  const { t } = useTranslation();
  const { groups } = useAccount();

  async function createGroup(details: GroupDetails) {
    const groupId = await groups.createGroup(details);
    // The next step is to share the join code, which the Members tab shows.
    navigation.replace('Group', { groupId, initialTab: 'Members' });
  }

  return (
    <GroupForm
      title={t('groups.create')}
      defaultValues={{ name: '', description: '' }}
      onSubmit={createGroup}
    />
  );
}
