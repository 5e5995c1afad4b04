import { useTranslation } from 'react-i18next';
import { GroupForm } from '../../components/groups/GroupForm';
import { MissingScreen } from '../../components/layout/MissingScreen';
import type { GroupDetails } from '../../domain/inputs';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectGroup } from '../../redux/selectors/group-selectors';
import type { StackProps } from '../../types/navigation';

export function EditGroupScreen({
  navigation,
  route,
}: StackProps<'EditGroup'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { groups } = useAccount();
  const group = useAppSelector(state => selectGroup(state, groupId));

  function saveGroup(details: GroupDetails) {
    groups.updateGroup(groupId, details);
    navigation.goBack();
  }

  if (!group) {
    return <MissingScreen groupId={groupId} />;
  }
  const { name, description } = group;
  return (
    <GroupForm
      title={t('group.edit')}
      defaultValues={{ name, description }}
      onSubmit={saveGroup}
    />
  );
}
