import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { COMMON } from '../../i18n/messages/common';
import { HELP, HELP_TOPICS } from '../../i18n/messages/help';
import { Button } from '../../ui/Button';
import { Expander } from '../../ui/Expander';
import { MailIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Block, BottomBar, Screen, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useHost } from '../shared/appContext';
import { useTaskRunner } from '../shared/useTaskRunner';

export function HelpScreen(): ReactElement {
  const translate = useTranslate();
  const { device, feedbackEmail } = useHost();
  const { runTask } = useTaskRunner();
  const [expandedTopic, setExpandedTopic] = useState(useLocalSearchParams<{ topic?: string }>().topic);
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  async function composeFeedback(): Promise<void> {
    const result = await device.composeEmail(feedbackEmail, translate(HELP.feedbackSubject));
    setIsMailUnavailable(result === 'unavailable');
  }

  const address = feedbackEmail ? `\n${translate(HELP.writeTo, { address: feedbackEmail })}` : '';
  return (
    <Screen title={translate(COMMON.help)}>
      <ScrollColumn>
        {Object.entries(HELP_TOPICS).map(([topic, { question, answer }]) => (
          <Fragment key={topic}>
            <Expander
              testID={`topic-${topic}`}
              label={translate(question)}
              isExpanded={topic === expandedTopic}
              onPress={() => setExpandedTopic(topic === expandedTopic ? undefined : topic)}
            />
            {topic === expandedTopic && (
              <Block>
                <Text>{translate(answer)}</Text>
              </Block>
            )}
          </Fragment>
        ))}
      </ScrollColumn>
      {isMailUnavailable && <Notice message={translate(HELP.noMailApp) + address} />}
      <BottomBar>
        <Button
          testID="feedback"
          mode="tonal"
          icon={MailIcon}
          label={translate(HELP.feedback)}
          onPress={() => runTask('help.feedback', composeFeedback)}
        />
      </BottomBar>
    </Screen>
  );
}
