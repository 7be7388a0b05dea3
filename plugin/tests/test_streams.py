from hypothesis import given
from hypothesis import strategies as st

from lineselect.protocol.messages import Input
from lineselect.protocol.streams import MAX_STREAM_COUNT, REORDER_WINDOW, InputStream, StreamTable

INPUT_COUNT = 12


class Receiver:
    def __init__(self):
        self.stream = InputStream("source")
        self.executed_seqs = []

    def deliver(self, seq, has_room=True):
        def accept(message):
            if has_room:
                self.executed_seqs.append(message.seq)
            return has_room

        self.stream.receive(seq, Input("pilot", "A", seq=seq), accept)


@given(st.lists(st.tuples(st.integers(1, INPUT_COUNT), st.booleans()), max_size=60))
def test_any_loss_duplication_order_and_backpressure_gives_each_input_once_in_order(deliveries):
    receiver = Receiver()
    for seq, has_room in deliveries:
        receiver.deliver(seq, has_room)
        assert receiver.executed_seqs == list(range(1, receiver.stream.accepted_seq + 1))
    for seq in range(receiver.stream.accepted_seq + 1, INPUT_COUNT + 1):
        receiver.deliver(seq)
    assert receiver.executed_seqs == list(range(1, INPUT_COUNT + 1))


@given(st.permutations(range(1, INPUT_COUNT + 1)))
def test_reordering_alone_needs_no_retransmission(seqs):
    receiver = Receiver()
    for seq in seqs:
        receiver.deliver(seq)
    assert receiver.stream.accepted_seq == INPUT_COUNT


def test_buffers_no_input_beyond_the_window():
    receiver = Receiver()
    for seq in range(1000, 0, -1):
        receiver.deliver(seq)
    assert receiver.stream.accepted_seq == REORDER_WINDOW


def test_a_source_with_many_streams_evicts_only_its_own():
    table = StreamTable(is_subscriber=lambda source: False)
    stream = table.get_stream("kept", "tablet")
    for index in range(1000):
        table.get_stream(str(index), "phone")
    assert table.get_stream("kept", "tablet") is stream


def test_a_full_table_evicts_the_least_recently_used_stream():
    table = StreamTable(is_subscriber=lambda source: False)
    streams = [table.get_stream(str(index), index) for index in range(MAX_STREAM_COUNT)]
    table.get_stream("0", 0)
    table.get_stream("new", "new")
    assert table.get_stream("0", 0) is streams[0]
    assert table.get_stream("1", 1) is not streams[1]
