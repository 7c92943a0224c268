import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Linking, Text, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, fonts } from '@/constants/tokens';
import { type MarkdownBlock, parseMarkdown, type TextSpan } from '@/domain/markdown';
import { useAdapters } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';

interface BlockProps<Block = MarkdownBlock> {
  block: Block;
  isQuoted?: boolean;
}

export function MarkdownBody({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  return <View className="gap-4">{renderBlocks(blocks)}</View>;
}

function renderBlocks(blocks: MarkdownBlock[], isQuoted?: boolean): ReactNode {
  return blocks.map((block, index) => <Block key={index} block={block} isQuoted={isQuoted} />);
}

function renderSpans(spans: TextSpan[]): ReactNode {
  return spans.map((span, index) => <Span key={index} span={span} />);
}

function Block({ block, isQuoted }: BlockProps): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="title" className="-mb-2 mt-2">
          {renderSpans(block.spans)}
        </AppText>
      );
    case 'paragraph':
      return (
        <AppText
          variant={isQuoted ? 'quote' : 'reading'}
          color={isQuoted ? 'brandDeep' : 'primary'}
        >
          {renderSpans(block.spans)}
        </AppText>
      );
    case 'quote':
      return (
        <View className="my-1 gap-2 border-l-[3px] border-brand pl-4">
          {renderBlocks(block.blocks, true)}
        </View>
      );
    case 'list':
      return <List block={block} isQuoted={isQuoted} />;
  }
}

function List({
  block,
  isQuoted,
}: BlockProps<Extract<MarkdownBlock, { type: 'list' }>>): ReactElement {
  const { items, firstNumber } = block;
  return (
    <View role="list" className="gap-2">
      {items.map((itemBlocks, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <AppText
            variant="reading"
            color="brand"
            isTabular
            style={{ fontFamily: fonts.bold }}
            className="min-w-4"
          >
            {firstNumber === undefined ? '•' : `${firstNumber + index}.`}
          </AppText>
          <View className="flex-1 gap-2">{renderBlocks(itemBlocks, isQuoted)}</View>
        </View>
      ))}
    </View>
  );
}

function Span({ span: { text, isBold, isItalic, url } }: { span: TextSpan }): ReactElement {
  // The bundled font has no italic face and iOS does not synthesize one, so emphasis uses weight.
  const style = [
    isItalic && { fontFamily: fonts.medium },
    isBold && { fontFamily: fonts.semiBold },
  ];
  return <Text style={style}>{url ? <Link text={text} url={url} /> : text}</Text>;
}

function Link({ text, url }: { text: string; url: string }): ReactElement {
  const { browser } = useAdapters();
  const showToast = useToast();

  function openLink(): void {
    const opening = /^https?:/i.test(url) ? browser.openPage(url) : Linking.openURL(url);
    opening.catch(() => showToast('That link couldn’t be opened.', 'danger'));
  }

  return (
    <Text
      role="link"
      onPress={openLink}
      style={{ color: colors.brand, textDecorationLine: 'underline' }}
    >
      {text}
    </Text>
  );
}
