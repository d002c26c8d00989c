import type { Board } from '@hirebell/contracts/boards';
import { formatCount, normalizeSearchText } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { BroadcastIcon, CheckIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';

export function IncludedBoards({ boards }: { boards: Board[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = boards.filter(({ name }) => normalizeSearchText(name).includes(query));
  const emailNotices = boards.flatMap(({ name, requiresOwnerEmail }) =>
    requiresOwnerEmail ? `${name} gets the owner’s email, once confirmed.` : [],
  );

  return (
    <>
      <Column gap="sm">
        <ListGroup caption="Included">
          <ListRow
            icon={BroadcastIcon}
            tone="success"
            label={formatCount(boards.length, 'job board')}
            description="Plus your own page on Hirebell"
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
        {emailNotices.length > 0 && (
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {emailNotices.join(' ')}
          </AppText>
        )}
      </Column>
      <Sheet
        title="Included boards"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        header={<SearchField label="Search boards" value={searchText} onChangeText={setSearchText} />}
      >
        {matches.map(({ id, name }) => (
          <Row key={id} gap="md">
            <AppIcon icon={CheckIcon} size={16} color="success" weight="bold" />
            <AppText style={flexStyles.fill}>{name}</AppText>
          </Row>
        ))}
        {matches.length === 0 && (
          <AppText color="onSurfaceVariant" align="center">
            No included board has that name.
          </AppText>
        )}
      </Sheet>
    </>
  );
}
