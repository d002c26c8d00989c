import { parseDescription, type DescriptionBlock } from '@hirebell/contracts/description';

import { AppText } from '@/components/ui/app-text';
import { Column, flexStyles, Row } from '@/components/ui/layout';

function BlockText({ block }: { block: DescriptionBlock }) {
  if (block.type === 'heading') return <AppText variant="cardTitle">{block.text}</AppText>;
  if (block.type === 'paragraph') return <AppText>{block.lines.join('\n')}</AppText>;
  return (
    <Column role="list" gap="xs">
      {block.items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <AppText aria-hidden={block.start === undefined} color="primary">
            {block.start === undefined ? '•' : `${block.start + index}.`}
          </AppText>
          <AppText style={flexStyles.fill}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function DescriptionText({ description }: { description: string }) {
  return (
    <Column gap="md">
      {parseDescription(description).map((block, index) => (
        <BlockText key={index} block={block} />
      ))}
    </Column>
  );
}
