import { renderPdf } from '@hirebell/server/platform/pdf/document';
import { drawText, type PdfTextStyle } from '@hirebell/server/platform/pdf/text';
import { Document, HeadingLevel, Packer, Paragraph, type IParagraphOptions } from 'docx';

import type { ResumeContent } from './candidate-profiles';

interface Contact {
  name: string;
  email: string;
  phone?: string;
}

type BlockType = 'name' | 'section' | 'position' | 'bullet' | 'text';
type Block = [type: BlockType, text: string];

const PAGE_MARGIN = 60;

const PDF_STYLES: Record<BlockType, PdfTextStyle & { marginTop: number; color?: string }> = {
  name: { size: 28, weight: 'bold', marginTop: 0 },
  section: { size: 15, weight: 'bold', marginTop: 20, color: '#1f5f5b' },
  position: { size: 13, weight: 'semibold', marginTop: 10 },
  bullet: { size: 12, marginTop: 4 },
  text: { size: 12, marginTop: 6 },
};

const WORD_STYLES: Record<BlockType, IParagraphOptions> = {
  name: { heading: HeadingLevel.HEADING_1 },
  section: { heading: HeadingLevel.HEADING_2, spacing: { before: 280 } },
  position: { heading: HeadingLevel.HEADING_3, spacing: { before: 140 } },
  bullet: { bullet: { level: 0 } },
  text: { spacing: { before: 80 } },
};

function createBlocks(
  { name, email, phone }: Contact,
  { summary, positions, education, skills }: ResumeContent,
): Block[] {
  return [
    ['name', name],
    ['text', [email, phone].filter(Boolean).join(' · ')],
    ['text', summary],
    ['section', 'Experience'],
    ...positions.flatMap(({ role, employer, duration, highlights }): Block[] => [
      ['position', `${role}, ${employer} (${duration})`],
      ...highlights.map((highlight): Block => ['bullet', highlight]),
    ]),
    ['section', 'Education'],
    ['text', education],
    ['section', 'Skills'],
    ['text', skills.join(' · ')],
  ];
}

function renderPdfResume(title: string, blocks: Block[]): Promise<Buffer> {
  return renderPdf({ title, country: 'US' }, (document) => {
    const width = document.page.width - 2 * PAGE_MARGIN;
    let y = PAGE_MARGIN;
    for (const [type, text] of blocks) {
      const { marginTop, ...style } = PDF_STYLES[type];
      y = drawText(document, type === 'bullet' ? `• ${text}` : text, {
        ...style,
        width,
        x: PAGE_MARGIN,
        y: y + marginTop,
      });
    }
  });
}

function renderWordResume(blocks: Block[]): Promise<Buffer> {
  const children = blocks.map(([type, text]) => new Paragraph({ ...WORD_STYLES[type], text }));
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}

export async function renderResume(
  contact: Contact,
  resume: ResumeContent,
): Promise<{ fileName: string; content: Buffer }> {
  const blocks = createBlocks(contact, resume);
  return {
    fileName: `${contact.name} resume.${resume.format}`,
    content: await (resume.format === 'pdf' ? renderPdfResume(contact.name, blocks) : renderWordResume(blocks)),
  };
}
