"""The backup and restore procedure of docs/deployment.md."""

from fastapi.testclient import TestClient

from awning.migrations.runner import migrate_database
from tests.faults.cluster import build_cluster_settings, run_mysql, run_mysql_client
from tests.faults.server import create_app_with_stand_in

DUMP_OPTIONS = ("--single-transaction", "--hex-blob", "--no-tablespaces", "--set-gtid-purged=OFF")
OWNER_ACCOUNT = ("--user=awning", "--password=awning")


def test_backup_restores_orders_and_sessions_on_a_new_mysql_server(cluster, factory, tmp_path):
    order = factory.create_order(status="delivered", note="Ring twice 🔔")
    original_response = factory.admin_client.get(f"/orders/{order.id}").raise_for_status()
    dump = run_mysql_client("mysqldump", cluster.mysql, *OWNER_ACCOUNT, *DUMP_OPTIONS, "--databases", "awning")

    with run_mysql(tmp_path) as mysql:
        run_mysql_client("mysql", mysql, *OWNER_ACCOUNT, standard_input=dump)
        settings = build_cluster_settings(mysql, tmp_path)
        migrate_database(settings)
        client = TestClient(create_app_with_stand_in(settings, cluster.gateway.server_port))

        assert client.send(original_response.request).json() == original_response.json()
