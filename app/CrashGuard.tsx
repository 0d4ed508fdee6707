import {Component, type ReactNode} from 'react';
import {Explainer} from '../components/Explainer';
import {commonText} from '../components/messages';
import {Page} from '../components/Page';
import {text} from './messages';

interface CrashGuardProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** A screen that throws keeps its way back, and can be tried again. */
export class CrashGuard extends Component<CrashGuardProps, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.crashed ? (
      <Page title={text('crash.bar')}>
        <Explainer
          glyph="alert-circle-outline"
          title={text('crash.title')}
          detail={text('crash.detail')}
          action={{
            title: commonText('action.retry'),
            onPress: () => this.setState({crashed: false}),
          }}
        />
      </Page>
    ) : (
      this.props.children
    );
  }
}
