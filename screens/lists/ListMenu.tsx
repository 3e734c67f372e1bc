import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReorderSheet } from '@/components/editor/ReorderSheet';
import { Dialog } from '@/components/ui/Dialog';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Overlay } from '@/components/ui/Overlay';
import { useDeleteList } from '@/hooks/useDeleteList';
import { useListActions } from '@/hooks/useListActions';
import { useListEdits } from '@/hooks/useListEdits';
import { useListEvaluation } from '@/hooks/useListEvaluation';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

import { ListFieldDialog, type ListField } from './ListFieldDialog';

interface ListMenuProps {
  listId: string;
  /** The screen that shows the menu. */
  origin: 'lists' | 'editor';
  onClose: () => void;
}

/** The actions on one list, and the dialogs that they open. */
export function ListMenu({ listId, origin, onClose }: ListMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const evaluatedList = useListEvaluation(listId);
  const { duplicateList } = useListActions();
  const { moveEntry } = useListEdits(listId);
  const deleteList = useDeleteList();
  const [step, setStep] = useState<'menu' | 'reorder' | 'delete' | ListField>('menu');
  if (!evaluatedList) return null;
  const { list, evaluation } = evaluatedList;

  function openRoute(href: Href): void {
    onClose();
    navigation.push(href);
  }

  /** The result of a duplicate or a delete is visible only on Lists. */
  function returnToListsAndRun(action: () => void): void {
    onClose();
    if (origin === 'editor') navigation.goHomeAndRun(action);
    else action();
  }

  const playItem: MenuItem = {
    icon: 'casino',
    label: t('lists.menu.play'),
    onPress: () => openRoute(`/lists/${listId}/play`),
  };
  const reorderItem: MenuItem = {
    icon: 'swap-vert',
    label: t('lists.menu.reorder'),
    onPress: () => setStep('reorder'),
  };
  const items: MenuItem[] = [
    ...(origin === 'lists' ? [playItem] : []),
    {
      icon: 'content-copy',
      label: t('lists.menu.duplicate'),
      onPress: () => returnToListsAndRun(() => duplicateList(listId, t('lists.copySuffix'))),
    },
    { icon: 'edit', label: t('lists.menu.rename'), onPress: () => setStep('name') },
    { icon: 'toll', label: t('lists.menu.changeBudget'), onPress: () => setStep('pointsBudget') },
    { icon: 'notes', label: t('lists.menu.notes'), onPress: () => setStep('notes') },
    ...(origin === 'editor' && list.entries.length > 1 ? [reorderItem] : []),
    {
      icon: 'compare-arrows',
      label: t('lists.menu.compare'),
      onPress: () => openRoute({ pathname: '/compare', params: { firstListId: listId } }),
    },
    {
      icon: 'delete',
      label: t('common.delete'),
      destructive: true,
      onPress: () => setStep('delete'),
    },
  ];

  function renderStep(): ReactElement {
    switch (step) {
      case 'menu':
        return <MenuSheet title={list.name} items={items} onClose={onClose} />;
      case 'reorder':
        return <ReorderSheet evaluation={evaluation} onMove={moveEntry} onClose={onClose} />;
      case 'delete':
        return (
          <Dialog
            title={t('lists.deleteDialog.title', { name: list.name })}
            message={t('lists.deleteDialog.message')}
            confirmLabel={t('common.delete')}
            destructive
            onConfirm={() => returnToListsAndRun(() => deleteList(listId))}
            onCancel={onClose}
          />
        );
      default:
        return <ListFieldDialog list={list} field={step} onClose={onClose} />;
    }
  }

  return <Overlay onClose={onClose}>{renderStep()}</Overlay>;
}
