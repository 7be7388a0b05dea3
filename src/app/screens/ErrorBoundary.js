import {Component} from 'react';
import {ErrorScreen} from './ErrorScreen';

/** Shows the recovery screen after a render error. The stores and the connection live outside it and are unaffected. */
export class ErrorBoundary extends Component {
    state = {error: null};

    static getDerivedStateFromError(error) {
        return {error};
    }

    render() {
        const {error} = this.state;
        return error ? <ErrorScreen kind="render" error={error} onRetry={() => this.setState({error: null})} /> : this.props.children;
    }
}
