import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { signOut } from '../../store';
import { IconButton } from '../common/iconButton';
import { ListRow } from '../common/listRow';
import { Sheet } from '../common/sheet';

/** The ways out for a member who has no Settings yet. */
export function AccountMenu({ navigation }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  function openDeletion() {
    setOpen(false);
    navigation.navigate('DeleteAccount');
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('setup.account.options')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('setup.account.title')} onClose={() => setOpen(false)}>
        <ListRow
          icon="log-out-outline"
          title={t('setup.account.signOut')}
          text={t('setup.account.signOutHint')}
          right={null}
          onPress={() => dispatch(signOut())}
        />
        <ListRow
          danger
          icon="trash-outline"
          title={t('setup.account.delete')}
          onPress={openDeletion}
        />
      </Sheet>
    </>
  );
}
